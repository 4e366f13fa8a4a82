// Prints the signals of each product on standard input. docs/matching.md describes the format.
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

import { z } from "zod";

import { parseImportBlockRows } from "@/api/validators/importBlockRows";
import { parseRecallRows } from "@/api/validators/recallRows";
import { parseBarcode } from "@/matching/barcodes";
import { isLanguageSupported } from "@/matching/coverage";
import { splitIngredients } from "@/matching/ingredientChips";
import { matchAllergens } from "@/matching/matchAllergens";
import { matchHazards } from "@/matching/matchHazards";
import { matchImportBlocks } from "@/matching/matchImportBlocks";
import { matchRecalls } from "@/matching/matchRecalls";
import { PRESET_ALLERGEN_IDS } from "@/types/allergens";
import type { AllergenProfile } from "@/types/allergens";
import type { MatchText } from "@/types/matching";
import type { ImportBlockEntry, RecallEntry } from "@/types/records";

const USAGE = "Usage: npm run --silent match -- IMPORT_BLOCK_FILE RECALL_FILE < products.jsonl";
const PROFILE: AllergenProfile = { presetIds: [...PRESET_ALLERGEN_IDS], customTerms: [] };

const productSchema = z.object({
  ingredientText: z.string().default(""),
  productName: z.string().optional(),
  manufacturer: z.string().optional(),
  barcode: z.string().transform(parseBarcode).optional(),
  reportNo: z.string().optional(),
});

function readRows(path: string): unknown[] {
  return z.array(z.unknown()).parse(JSON.parse(readFileSync(path, "utf8")));
}

function matchLine(line: string, importBlocks: ImportBlockEntry[], recalls: RecallEntry[]): string {
  const { ingredientText, ...query } = productSchema.parse(JSON.parse(line));
  const texts: MatchText[] = [{ id: "input", kind: "ingredients", text: ingredientText }];
  const matches = [
    ...matchRecalls(recalls, [query]),
    ...matchImportBlocks(importBlocks, texts),
    ...matchAllergens(PROFILE, texts),
    ...matchHazards(texts),
  ];

  return JSON.stringify({
    signals: matches.map((match) => ({
      category: match.category,
      sourceRef: match.sourceRef,
      matchedTerm: match.category === "recall" ? match.matchedTerm : match.matchedTerms[0],
      matchBasis: match.matchBasis,
    })),
    ingredients: splitIngredients(ingredientText).map(({ text }) => text),
    isLanguageSupported: isLanguageSupported(ingredientText),
  });
}

const [importBlockPath, recallPath] = process.argv.slice(2);
if (!importBlockPath || !recallPath) {
  console.error(USAGE);
  process.exit(2);
}

const importBlocks = parseImportBlockRows(readRows(importBlockPath));
const recalls = parseRecallRows(readRows(recallPath));
let lineNumber = 0;
createInterface({ input: process.stdin }).on("line", (line) => {
  lineNumber += 1;
  if (line.trim() === "") return;
  try {
    console.log(matchLine(line, importBlocks, recalls));
  } catch (error) {
    console.error(
      `Input line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`,
    );
    process.exit(1);
  }
});
