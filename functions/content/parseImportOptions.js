import { parseArgs } from 'node:util';
import { z } from 'zod';

const OPTIONS = {
  project: { type: 'string' },
  'media-base-url': { type: 'string' },
  'challenge-start': { type: 'string' },
};

const optionsSchema = z.object({
  project: z.string('is required').regex(/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, 'must be a Firebase project ID'),
  // File names are appended to the URL, and the result is written into HTML attributes.
  'media-base-url': z
    .string('is required')
    .regex(/^[^?#"\s]*$/, 'must not contain a query, a fragment, a quote or a space')
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' })),
  'challenge-start': z.iso.date('must be a date in the form YYYY-MM-DD').optional(),
});

function formatIssue(issue, values) {
  const [optionName] = issue.path;
  const value = values[optionName];
  return `--${optionName} ${issue.message}${value === undefined ? '' : `, received "${value}"`}`;
}

/**
 * Returns { projectId, mediaBaseUrl, challengeStartDate } from command-line arguments.
 * challengeStartDate is 00:00 UTC on the given day, or null. Throws an Error that names each invalid option.
 */
export function parseImportOptions(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(error.issues.map((issue) => formatIssue(issue, values)).join('\n'));

  return {
    projectId: data.project,
    mediaBaseUrl: data['media-base-url'],
    challengeStartDate: data['challenge-start'] ? new Date(data['challenge-start']) : null,
  };
}
