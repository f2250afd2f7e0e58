/** Keeps a function's answers, and starts afresh once it holds `most` of them. */
export function remembering<Answer>(most: number, lookUp: (key: string) => Answer): (key: string) => Answer {
  const answers = new Map<string, Answer>();
  return (key) => {
    if (answers.has(key)) return answers.get(key) as Answer;
    const answer = lookUp(key);
    if (answers.size >= most) answers.clear();
    answers.set(key, answer);
    return answer;
  };
}
