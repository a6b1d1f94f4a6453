export interface ContentProblem {
  /** Path relative to the content directory. */
  file: string;
  /** Key path inside the file, or an empty string for the whole file. */
  key: string;
  message: string;
}

function formatProblem({ file, key, message }: ContentProblem): string {
  return [file, key, message].filter(Boolean).join(': ');
}

export class ContentError extends Error {
  constructor(readonly problems: ContentProblem[]) {
    super(problems.map(formatProblem).join('\n'));
  }
}
