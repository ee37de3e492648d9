import { createHash } from "node:crypto";

import { ADHKAR, BASMALA, shapeVerse } from "../../../src/domain/prayer/adhkar";

const ALL_ADHKAR = [...ADHKAR.waking, ...ADHKAR.beforeSleep];
const VERSES = ALL_ADHKAR.flatMap(({ passages = [] }) =>
  passages.flatMap((passage) => passage.verses),
);

test("the Quran text has the SHA-256 of its source", () => {
  const digest = createHash("sha256")
    .update([BASMALA, ...VERSES].join("\n"))
    .digest("hex");

  expect(digest).toBe(
    "ddab556555e64c9d96d175233be48baacbeecf0d001e0ef17bc21ccde0b2f84f",
  );
});

test("every consonant of a supplication carries a mark", () => {
  // Alef, lam, waw and ya are excluded: they are unmarked when long or silent.
  const unmarkedConsonant = /[ءأؤإئب-غفقكمنه](?![\u064b-\u0652])/;
  const words = ALL_ADHKAR.flatMap(({ text }) => text?.split(" ") ?? []);

  expect(words).toHaveLength(248);
  expect(words.filter((word) => unmarkedConsonant.test(word))).toEqual([]);
});

test("shaping changes only the hamza of three words", () => {
  const removeHamza = (text) => text.replace(/\u0621|\u0640\u0654/g, "");
  const words = VERSES.flatMap((verse) => verse.split(" "));

  expect(words.filter((word) => shapeVerse(word) !== word)).toHaveLength(3);
  expect(words.map(shapeVerse).map(removeHamza)).toEqual(
    words.map(removeHamza),
  );
});
