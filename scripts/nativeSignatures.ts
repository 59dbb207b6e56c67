const JAVA_ABSTRACT_METHOD = /public abstract (\w+) (\w+)\((.*)\);/g;
const OBJECTIVE_C_PROTOCOL = /@protocol.*?@end/s;
const OBJECTIVE_C_METHOD = /^- [^;]+/gm;

const KOTLIN_TYPES: Partial<Record<string, string>> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** Removes whitespace and trailing commas. */
function removeFormatting(code: string): string {
  return code.replace(/\s+/g, '').replaceAll(',)', ')');
}

function listMissingSignatures(signatures: string[], source: string): string[] {
  if (signatures.length === 0) {
    throw new Error('found no method in the generated spec');
  }
  return signatures.filter(
    (signature) =>
      !removeFormatting(source).includes(removeFormatting(signature)),
  );
}

function convertToKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function formatKotlinSignature(javaMethod: RegExpMatchArray): string {
  const [, returnType, methodName, javaParameters] = javaMethod;
  const parameters = [...javaParameters.matchAll(/(\w+) (\w+)/g)].map(
    ([, type, name]) => `${name}: ${convertToKotlinType(type)}`,
  );
  const result =
    returnType === 'void' ? '' : `: ${convertToKotlinType(returnType)}`;
  return `override fun ${methodName}(${parameters.join(', ')})${result}`;
}

export function listMissingKotlinMethods(
  javaSpec: string,
  kotlinSource: string,
): string[] {
  return listMissingSignatures(
    [...javaSpec.matchAll(JAVA_ABSTRACT_METHOD)].map(formatKotlinSignature),
    kotlinSource,
  );
}

export function listMissingObjectiveCMethods(
  specHeader: string,
  source: string,
): string[] {
  const protocol = OBJECTIVE_C_PROTOCOL.exec(specHeader)?.[0];
  const declarations = protocol?.match(OBJECTIVE_C_METHOD) ?? [];
  return listMissingSignatures(
    // Without the brace, a selector with further parameters would match.
    declarations.map((declaration) => `${declaration} {`),
    source,
  );
}
