/** Caches the result of `compute` for as long as its argument is referenced elsewhere. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
