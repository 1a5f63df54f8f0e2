// Both functions compare an implementation with the interface that codegen wrote, and return the
// declarations that it lacks.

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

/** Also drops the trailing comma of a parameter list. */
function removeWhitespace(code: string): string {
  return code.replace(/\s+/g, '').replaceAll(',)', ')');
}

function findMissing(declarations: string[], implementation: string): string[] {
  if (declarations.length === 0) throw new Error('The generated interface declares no method.');
  const compactCode = removeWhitespace(implementation);
  return declarations.filter(declaration => !compactCode.includes(removeWhitespace(declaration)));
}

export function findMissingKotlinMethods(javaInterface: string, kotlinCode: string): string[] {
  const methods = javaInterface.matchAll(/public abstract void (\w+)\((.*)\);/g);
  const declarations = Array.from(methods, ([, name, parameters = '']) => {
    const kotlinParameters = parameters.replace(
      /(\w+) (\w+)/g,
      (_match, type: string, parameterName: string) =>
        `${parameterName}: ${KOTLIN_TYPES[type] ?? type}`,
    );
    return `override fun ${name}(${kotlinParameters})`;
  });
  return findMissing(declarations, kotlinCode);
}

export function findMissingObjcMethods(header: string, objcCode: string): string[] {
  const protocol = /@protocol[^]*?@end/.exec(header)?.[0] ?? '';
  return findMissing(protocol.match(/- \([^;]+/g) ?? [], objcCode);
}
