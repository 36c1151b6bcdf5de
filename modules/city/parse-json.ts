import * as v from 'valibot';

const BYTE_ORDER_MARK = /^\uFEFF/;

function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.type === 'parse_json') return `it is not JSON (${issue.received})`;
  const path = v.getDotPath(issue) ?? 'the content';
  if (issue.expected === 'never') return `${path} is not a known field`;
  return issue.input === undefined ? `${path} is missing` : `${path}: ${issue.message}`;
}

/** Parses JSON against a schema. The error names `subject` and lists every fault by its path. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
  subject: string
): v.InferOutput<Schema> {
  const json = v.pipe(v.string(), v.parseJson(), schema);
  const result = v.safeParse(json, text.replace(BYTE_ORDER_MARK, ''), { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new Error([`${subject} is not valid:`, ...result.issues.map(describeIssue)].join('\n  '));
}
