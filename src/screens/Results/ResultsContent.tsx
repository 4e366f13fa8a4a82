import { useRef } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { SPACING } from "@/constants/theme";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslator } from "@/hooks/useTranslator";
import { describeSection } from "@/lookup/describeSection";
import { hasPendingSource } from "@/lookup/lookupStatus";
import { getSections } from "@/lookup/sections";
import type { Lookup } from "@/types/lookup";
import type { SignalCategory } from "@/types/signals";

import { CheckedTexts } from "./components/CheckedTexts";
import { Checklist } from "./components/Checklist";
import { LookupHeader } from "./components/LookupHeader";
import { NameSheet } from "./components/NameSheet";
import { ProductPickerSheet } from "./components/ProductPickerSheet";
import { ResultsFooter } from "./components/ResultsFooter";
import { SectionTiles } from "./components/SectionTiles";
import { SignalSection } from "./components/SignalSection";
import { SourceList } from "./components/SourceList";
import { useGapActions } from "./hooks/useGapActions";
import { useProvinceCode } from "./hooks/useProvinceCode";

export function ResultsContent({
  lookup,
  isNew,
}: {
  lookup: Lookup;
  isNew: boolean;
}): ReactElement {
  const translator = useTranslator();
  const sections = getSections(lookup, useAllergenProfile());
  const provinceCode = useProvinceCode(lookup);
  const { openSheet, closeSheet, actions } = useGapActions(lookup, isNew);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<SignalCategory, number>());

  // Matches are announced as they arrive, and the other sections once every source has settled.
  const announcedSections = sections.filter(
    ({ signals }) => signals.length > 0 || !hasPendingSource(lookup),
  );
  useAnnouncement(
    announcedSections.map((section) => describeSection(section, translator)).join(". "),
  );

  function scrollToSection(category: SignalCategory): void {
    const offset = sectionOffsetsRef.current.get(category) ?? 0;
    scrollViewRef.current?.scrollTo({ y: offset - SPACING.lg, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollBody ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <LookupHeader lookup={lookup} actions={actions} />
          <SectionTiles sections={sections} onSelect={scrollToSection} />
        </View>
        {sections.map((section) => (
          <View
            key={section.category}
            onLayout={({ nativeEvent }) =>
              sectionOffsetsRef.current.set(section.category, nativeEvent.layout.y)
            }
          >
            <SignalSection
              lookup={lookup}
              section={section}
              provinceCode={provinceCode}
              actions={actions}
            />
          </View>
        ))}
        <CheckedTexts lookup={lookup} sections={sections} actions={actions} />
        <Checklist lookup={lookup} />
        <SourceList lookup={lookup} actions={actions} />
      </ScrollBody>
      <ResultsFooter lookupId={lookup.id} sections={sections} onReadLabel={actions.readLabel} />
      {openSheet === "name" && <NameSheet lookup={lookup} onClose={closeSheet} />}
      {openSheet === "picker" && (
        <ProductPickerSheet lookup={lookup} onReadLabel={actions.readLabel} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  summary: { gap: SPACING.lg },
});
