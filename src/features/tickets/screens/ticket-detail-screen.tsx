export function TicketDetailScreen() {
  return null;
}
