import type { z } from 'zod';

import type { FieldErrorCode } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';

/** The server's code for the same mistake, for a rule that declares no message of its own. */
function getDefaultCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  const { input } = issue;
  if (input === undefined || input === null || input === '') return 'required';
  if (issue.code === 'too_small') return typeof input === 'string' ? 'too_short' : 'out_of_range';
  if (issue.code === 'too_big') return typeof input === 'string' ? 'too_long' : 'out_of_range';
  return 'invalid';
}

/**
 * Returns the first translated message of each invalid field. A rule's message is either a
 * `FieldErrorCode` or a full translation key.
 */
export function getIssueMessages(schema: z.ZodType, values: unknown): Record<string, string> {
  const issues = schema.safeParse(values, { error: getDefaultCode }).error?.issues ?? [];
  const messages: Record<string, string> = {};
  for (const { path, message } of issues) {
    const key = message.includes('.') ? message : `errors.fields.${message}`;
    messages[String(path[0])] ??= i18n.t(key, { defaultValue: i18n.t('errors.fields.invalid') });
  }
  return messages;
}
