export function PhoneFrame() {
  return <iframe title="Evenside" src={location.href} width={390} height={844} />;
}
