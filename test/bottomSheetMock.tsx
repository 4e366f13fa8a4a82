import libraryMock from "@gorhom/bottom-sheet/mock";
import { Portal, PortalProvider } from "@gorhom/portal";

// The library's mock renders a modal in place, while the library renders it in its provider.
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
