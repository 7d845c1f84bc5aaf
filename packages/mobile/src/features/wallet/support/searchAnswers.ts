import type { Answer } from "@canji/api-client";

// Comparing only this many letters matches other endings and most misspellings of a long word.
const STEM_LENGTH = 5;
const QUESTION_WEIGHT = 3;
const STOP_WORDS = new Set(
  "a am an and are can cant did didnt do does for get has hasnt have how i in is it me much my not of on please the to was what when where why with you your".split(
    " ",
  ),
);

/** Returns the answers that fit `searchText`, best first. Text with no search term keeps them all. */
export function searchAnswers(answers: Answer[], searchText: string): Answer[] {
  const stems = splitWords(searchText)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/(...)s$/, "$1").slice(0, STEM_LENGTH));
  if (stems.length === 0) {
    return answers;
  }

  const results = answers.map((answer) => ({
    answer,
    score:
      QUESTION_WEIGHT *
        countMatches(`${answer.question} ${answer.keywords}`, stems) +
      countMatches(answer.text, stems),
  }));
  return results
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ answer }) => answer);
}

function countMatches(text: string, stems: string[]): number {
  const words = splitWords(text);
  return stems.filter((stem) => words.some((word) => word.startsWith(stem)))
    .length;
}

/** "E-mail hasn’t" gives "email" and "hasnt". */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’-]/g, "")
      .match(/[\p{L}\d]+/gu) ?? []
  );
}
