/** Reduces a valibot schema and a Swift struct to one form, so that they can be compared. */
import { mapValues } from 'es-toolkit/object';
import type { Node } from 'web-tree-sitter';

import { getDeclaredName } from './swiftSyntax';

type Shape = string | { [key: string]: Shape };

/** The parts of a valibot schema that determine its shape. */
interface Schema {
  type: string;
  entries?: Record<string, Schema>;
  wrapped?: Schema;
  item?: Schema;
  items?: readonly Schema[];
  value?: Schema;
  pipe?: readonly { type: string }[];
}

const SWIFT_PRIMITIVES: Record<string, string> = {
  string: 'String',
  boolean: 'Bool',
  number: 'Double',
};

export function describeSchema(schema: Schema): Shape {
  const item = schema.item ?? schema.items?.[0];
  if (item) return { array: describeSchema(item) };
  if (schema.entries) return mapValues(schema.entries, describeSchema);
  if (schema.wrapped) return { optional: describeSchema(schema.wrapped) };
  if (schema.value) return { key: 'String', value: describeSchema(schema.value) };
  if (schema.pipe?.some(({ type }) => type === 'integer')) return 'Int';
  return SWIFT_PRIMITIVES[schema.type] ?? schema.type;
}

function describeTypeNode(roots: Node[], node: Node | null | undefined): Shape {
  if (!node) return 'no type annotation';
  const describeChild = (index: number) => describeTypeNode(roots, node.namedChild(index));
  switch (node.type) {
    case 'array_type':
      return { array: describeChild(0) };
    case 'optional_type':
      return { optional: describeChild(0) };
    case 'dictionary_type':
      return { key: describeChild(0), value: describeChild(1) };
    default:
      return describeSwiftType(roots, node.text);
  }
}

/** Expands `typeName` if it names a `Decodable` struct; any other type is its own shape. */
export function describeSwiftType(roots: Node[], typeName: string): Shape {
  const declaration = roots
    .flatMap((root) => root.descendantsOfType('class_declaration'))
    .filter((type) => type.children.some(({ text }) => text === 'Decodable'))
    .find((type) => getDeclaredName(type) === typeName);
  if (!declaration) return typeName;

  const fields = declaration.descendantsOfType('property_declaration').map((property) => {
    const [annotation] = property.descendantsOfType('type_annotation');
    return [getDeclaredName(property), describeTypeNode(roots, annotation?.firstNamedChild)];
  });
  return Object.fromEntries(fields);
}
