import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/feedback/Skeleton";
import { ListGroup } from "@/components/layout/ListGroup";
import type { Section } from "@/types/sections";

import { CategoryBlock } from "./CategoryBlock";

interface ParagraphSkeletonsProps {
  sections: readonly Section[];
  /** Tells a screen reader what is loading. */
  label: string;
}

export function ParagraphSkeletons({ sections, label }: ParagraphSkeletonsProps): ReactElement {
  const expectedSections = sections.filter(
    ({ state, signals }) => state === "pending" || signals.length > 0,
  );
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      <ListGroup>
        {expectedSections.map(({ category }) => (
          <CategoryBlock key={category} category={category}>
            <Skeleton />
            <Skeleton />
            <Skeleton width="60%" />
          </CategoryBlock>
        ))}
      </ListGroup>
    </View>
  );
}
