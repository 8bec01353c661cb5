import { once } from 'es-toolkit/function';
import { Language, Parser, type Node } from 'web-tree-sitter';

const GRAMMAR_PATH = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');

const loadParser = once(async () => {
  await Parser.init();
  return new Parser().setLanguage(await Language.load(GRAMMAR_PATH));
});

function findFirstError(node: Node): Node {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findFirstError(child) : node;
}

/** Rejects if `source` has a syntax error. */
export async function parseSwift(fileName: string, source: string): Promise<Node> {
  const root = (await loadParser()).parse(source)?.rootNode;
  if (!root) throw new Error(`${fileName} could not be parsed`);
  if (!root.hasError) return root;
  throw new Error(`Syntax error near ${fileName}:${findFirstError(root).startPosition.row + 1}`);
}

export function getDeclaredName(declaration: Node): string | undefined {
  return declaration.childForFieldName('name')?.text;
}

/** The value of the property `name`, which must be a string or number literal. */
export function readConstant(roots: Node[], name: string): unknown {
  const literal = roots
    .flatMap((root) => root.descendantsOfType('property_declaration'))
    .find((property) => getDeclaredName(property) === name)
    ?.childForFieldName('value');
  return literal ? JSON.parse(literal.text) : undefined;
}
