import { Parser } from 'htmlparser2';
import { createFileProblem } from '../problems.js';

/** Bounds the recursion of `findDescendants`. */
const MAX_DEPTH = 200;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** Includes the text of its descendants. */
  text: string;
  children: XmlElement[];
}

/**
 * Calls `onElement` with each element named in `names`, and returns the name of the root element.
 * All other content is discarded as it is parsed, because a DOM takes over 30 times the file's size.
 * Entities that a DTD declares are never resolved.
 */
export function visitElements(
  xml: string,
  names: string[],
  onElement: (element: XmlElement) => void,
): string | undefined {
  let rootName: string | undefined;
  let depth = 0;
  /** The open elements, from the outermost one that `names` selects. */
  const openElements: XmlElement[] = [];

  const parser = new Parser(
    {
      onopentag(tagName, attributes) {
        const name = tagName.slice(tagName.indexOf(':') + 1);
        rootName ??= name;
        depth += 1;
        if (depth > MAX_DEPTH)
          throw createFileProblem('damaged_file', `XML elements are nested more than ${MAX_DEPTH} deep.`);
        if (openElements.length > 0 || names.includes(name))
          openElements.push({ name, attributes, text: '', children: [] });
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element) element.text += text;
      },
      onclosetag(tagName, isImplied) {
        // The parser implies the end tag of `<a/>`, and also each one that the file lacks.
        if (isImplied && !xml.startsWith('/>', parser.endIndex - 1))
          throw createFileProblem('damaged_file', `The XML element ${tagName.slice(0, 50)} has no end tag.`);
        depth -= 1;
        const element = openElements.pop();
        const parent = openElements.at(-1);
        if (!element) return;
        if (names.includes(element.name)) onElement(element);
        else if (parent) {
          parent.children.push(element);
          parent.text += element.text;
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return rootName;
}

export function findDescendants({ children }: XmlElement, ...names: string[]): XmlElement[] {
  return children.flatMap((child) => (names.includes(child.name) ? child : findDescendants(child, ...names)));
}

export function getChildText({ children }: XmlElement, name: string): string {
  return children.find((child) => child.name === name)?.text ?? '';
}
