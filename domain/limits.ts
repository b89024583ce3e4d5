/** Lengths count Unicode code points. `firestore/firestore.rules` repeats the ones it guards. */
export const LIMITS = {
  displayName: 30,
  handle: { min: 3, max: 20 },
  bio: 300,
  passwordMin: 8,

  title: 100,
  caption: 1_000,
  tags: 10,
  tag: 30,
  altText: 300,
  body: 500_000,
  excerpt: 300,
  pointPrice: 10_000,
  mangaPages: 50,
  otherPages: 10,
  imageBytes: 20 * 1024 * 1024,
  imagePixels: 100_000_000,
  slices: 64,
  relatedLinks: 10,

  jobDescription: 2_000,
  budgetYen: { min: 1_000, max: 10_000_000 },
  message: 2_000,

  mutedTags: 100,
  reportNote: 1_000,
  perDay: { publish: 200, report: 100 },
} as const;
