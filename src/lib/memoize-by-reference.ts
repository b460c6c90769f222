/** Caches the result of `compute` for as long as its argument is referenced elsewhere. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    const output = outputs.get(input) ?? compute(input);
    outputs.set(input, output);
    return output;
  };
}
