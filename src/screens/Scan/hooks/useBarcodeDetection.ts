import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { parseScannedCode } from "@/matching/barcodes";
import type { ScannedCode } from "@/types/camera";

const UNREADABLE_DURATION_MS = 4000;

interface BarcodeDetection {
  handleCode: (code: ScannedCode) => void;
  /** True from an invalid barcode until `UNREADABLE_DURATION_MS` after its last read. */
  isUnreadable: boolean;
}

/**
 * Calls `onBarcode` at most once per focus. A code counts after two equal consecutive reads,
 * because a single frame can be misread as another valid code.
 */
export function useBarcodeDetection(onBarcode: (gtin: string) => void): BarcodeDetection {
  const navigation = useNavigation();
  const previousReadRef = useRef<string>(undefined);
  const hasAcceptedRef = useRef(false);
  const [invalidReadCount, setInvalidReadCount] = useState(0);

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        previousReadRef.current = undefined;
        hasAcceptedRef.current = false;
        setInvalidReadCount(0);
      }),
    [navigation],
  );

  useEffect(() => {
    if (invalidReadCount === 0) return;
    const timer = setTimeout(() => setInvalidReadCount(0), UNREADABLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [invalidReadCount]);

  function handleCode(code: ScannedCode): void {
    const result = parseScannedCode(code);
    if (hasAcceptedRef.current || result.status === "ignored") return;

    // Comparing GTINs lets a barcode and the Food QR code beside it confirm each other.
    const currentRead = result.status === "valid" ? result.gtin : code.data;
    if (currentRead !== previousReadRef.current) {
      previousReadRef.current = currentRead;
    } else if (result.status === "invalid") {
      setInvalidReadCount((count) => count + 1);
    } else {
      hasAcceptedRef.current = true;
      onBarcode(result.gtin);
    }
  }

  return { handleCode, isUnreadable: invalidReadCount > 0 };
}
