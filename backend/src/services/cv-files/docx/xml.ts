import { Parser } from 'htmlparser2';
import { createRefusal } from '../refusal.ts';

export interface XmlElement {
  /** The name without its namespace prefix; likewise the keys of `attributes`. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

const MAX_XML_DEPTH = 100;

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export function parseXml(xml: string): XmlElement {
  const root: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const openElements = [root];
  const onopentag = (name: string, rawAttributes: Record<string, string>): void => {
    if (openElements.length > MAX_XML_DEPTH)
      throw createRefusal('too_complex', `The DOCX is nested deeper than ${MAX_XML_DEPTH} levels`);
    const attributes = Object.fromEntries(
      Object.entries(rawAttributes).map(([key, value]) => [removePrefix(key), value]),
    );
    const element = { name: removePrefix(name), attributes, children: [], text: '' };
    // A fallback repeats the text box before it for older versions of Word.
    if (element.name !== 'Fallback') openElements.at(-1)?.children.push(element);
    openElements.push(element);
  };
  const ontext = (text: string): void => {
    (openElements.at(-1) ?? root).text += text;
  };
  new Parser({ onopentag, ontext, onclosetag: () => openElements.pop() }, { xmlMode: true }).end(xml);
  return root;
}

/** Follows `path` through the first child of each name. */
export function findChild(element: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
}

/** Returns the outermost descendants that have one of `names`, in document order. */
export function findOutermost(element: XmlElement, ...names: string[]): XmlElement[] {
  return element.children.flatMap((child) => (names.includes(child.name) ? [child] : findOutermost(child, ...names)));
}
