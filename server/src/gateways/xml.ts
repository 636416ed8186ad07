import { XMLParser } from 'fast-xml-parser';
import { GatewayError } from './gateway-error';

/** An element. Children are keyed by local name, attributes by `@name`, and text by `#text`. */
export interface XmlElement {
  [key: string]: XmlElement[] | string | undefined;
}

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function parseXml(body: Buffer, systemName: string): XmlElement {
  try {
    return parser.parse(new TextDecoder().decode(body), true);
  } catch (cause) {
    throw new GatewayError(`${systemName} sent a reply that is not valid XML.`, { cause });
  }
}

export function getChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

/** Returns the outermost elements called `name` at any depth. */
export function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return Object.keys(element).flatMap((key) =>
    key === name
      ? getChildren(element, key)
      : getChildren(element, key).flatMap((child) => findDescendants(child, name)),
  );
}

export function getText(element: XmlElement | undefined): string {
  return String(element?.['#text'] ?? '');
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  return String(element?.[`@${name}`] ?? '');
}
