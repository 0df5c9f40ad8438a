import {Parser} from 'htmlparser2';

import {type Envelope, ENVELOPE_KEYS, MAX_NESTING} from './envelope';

/**
 * Reads either provider's XML answer in one pass. The parser knows XML's five
 * built-in entities and character references, and expands no others.
 */
export function parseXmlAnswer(text: string): Envelope {
  if (text.includes('<!ENTITY')) {
    throw new Error('it declares XML entities, which are never expanded');
  }
  const envelope: Envelope = {root: ''};
  let depth = 0;
  let rowDepth = 0;
  let record = new Map<string, string>();
  let content: string | null = null;
  let closed = false;

  new Parser(
    {
      onopentagname(name) {
        if (++depth > MAX_NESTING) {
          throw new Error('its XML is nested too deeply');
        }
        envelope.root ||= name;
        content = '';
        if (rowDepth === 0 && name.toLowerCase() === 'row') {
          rowDepth = depth;
          record = new Map();
          (envelope.records ??= []).push(record);
        }
      },
      ontext(piece) {
        if (content !== null) content += piece;
      },
      onclosetag(name, implied) {
        if (depth === rowDepth) rowDepth = 0;
        else if (content !== null && rowDepth > 0) {
          // A row's own field outranks a namesake in one of its nested nodes.
          const own = depth === rowDepth + 1;
          if (own || !record.has(name)) record.set(name, content);
        } else if (content !== null) {
          const key = ENVELOPE_KEYS.get(name.toLowerCase());
          if (key) envelope[key] ??= content.trim();
        }
        content = null;
        if (--depth === 0) closed = !implied;
      },
    },
    {xmlMode: true},
  ).end(text);

  if (!closed) throw new Error('it is cut off, or is not valid XML');
  return envelope;
}
