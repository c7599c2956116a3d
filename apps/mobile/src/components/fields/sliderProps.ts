export interface SliderProps {
  /** Read out, not shown. */
  label: string;
  value: number;
  /** Called all through a drag. */
  onChange: (value: number) => void;
  /** Called when the drag ends. */
  onCommit?: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
}
