import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, ScrollView, TextInput, View } from 'react-native';

// The library's own mock renders a modal's content even while it is closed. This one opens and closes, in a portal.
export function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }) {
  const [isOpen, setIsOpen] = useState(false);
  const isOpenRef = useRef(false);

  function setOpen(shouldOpen: boolean) {
    if (isOpenRef.current === shouldOpen) return;
    isOpenRef.current = shouldOpen;
    setIsOpen(shouldOpen);
    onChange?.(shouldOpen ? 0 : -1);
    if (!shouldOpen) onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }));

  if (!isOpen) return null;
  return (
    <Portal>
      <View>
        {children}
        {Footer && <Footer />}
      </View>
    </Portal>
  );
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetBackdrop = () => null;
export const BottomSheetFooter = View;
export const BottomSheetView = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetFlatList = FlatList;
export const BottomSheetTextInput = TextInput;
