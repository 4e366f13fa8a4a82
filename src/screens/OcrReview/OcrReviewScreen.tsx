import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";

import { discardPhoto } from "@/components/camera/discardPhoto";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import { parseQuery } from "@/lookup/parseQuery";
import type { RootScreenProps } from "@/types/navigation";

import { RecognitionError } from "./components/RecognitionError";
import { ReviewForm } from "./components/ReviewForm";
import { ReviewSkeleton } from "./components/ReviewSkeleton";

export function OcrReviewScreen({ route }: RootScreenProps<"OcrReview">): ReactElement {
  const { t } = useTranslator();
  const { photoFiles, textRecognizer } = useServices();
  const { photoUri } = route.params;
  const [isTyping, setIsTyping] = useState(false);
  const recognition = useQuery({
    queryKey: ["recognizedText", photoUri],
    queryFn: () => textRecognizer.recognizeText(photoUri),
    gcTime: 0,
  });

  // Every way of closing the screen unmounts it.
  useEffect(() => () => discardPhoto(photoFiles, photoUri), [photoFiles, photoUri]);

  function renderBody(): ReactElement {
    if (isTyping) return <ReviewForm {...route.params} recognizedText="" />;
    if (recognition.isPending) return <ReviewSkeleton photoUri={photoUri} />;
    if (recognition.isError || parseQuery("ingredient", recognition.data).error === "tooShort") {
      const reason = recognition.isError ? "failed" : "unreadable";
      return <RecognitionError reason={reason} onType={() => setIsTyping(true)} />;
    }
    return <ReviewForm {...route.params} recognizedText={recognition.data} />;
  }

  return (
    <Screen>
      <TopBar title={t("scan.review.title")} />
      {renderBody()}
    </Screen>
  );
}
