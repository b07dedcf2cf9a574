// It lifts the sheet over the keyboard.
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
