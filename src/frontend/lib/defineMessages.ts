import type {MessageDescriptor} from 'react-intl';

/**
 * Marks messages for `npm run messages`. react-intl's own function would need
 * each message's arguments repeated as a type.
 */
export function defineMessages<Key extends string>(
  messages: Record<
    Key,
    {id: string; description: string; defaultMessage: string}
  >,
): Record<Key, MessageDescriptor> {
  return messages;
}
