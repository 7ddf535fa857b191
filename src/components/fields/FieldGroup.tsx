import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

interface FieldHandle {
  inputRef: RefObject<TextInput | null>;
  isInvalid: boolean;
}

/** The text inputs of one page, in visual order. */
export interface FieldGroup {
  handles: Set<RefObject<FieldHandle>>;
  /** Focuses the first field that holds invalid text. Returns whether there was one. */
  focusInvalidField: () => boolean;
}

/** Returns the group of the enclosing page, or a new group to pass to a page. */
export function useFieldGroup(): FieldGroup {
  const enclosingGroup = use(FieldGroupContext)?.group;
  const [group] = useState<FieldGroup>(() => {
    const handles: FieldGroup['handles'] = new Set();
    function focusInvalidField(): boolean {
      const invalidField = [...handles].find((handle) => handle.current.isInvalid);
      invalidField?.current.inputRef.current?.focus();
      return invalidField !== undefined;
    }
    return { handles, focusInvalidField };
  });
  return enclosingGroup ?? group;
}

/** A field learns of a schema error only from the render that follows a submission. */
export function useFocusAfterSubmit(group: FieldGroup, submitCount: number): void {
  useEffect(() => {
    if (submitCount > 0) group.focusInvalidField();
  }, [submitCount, group]);
}

interface FieldGroupProviderProps extends PropsWithChildren {
  group: FieldGroup;
  onFocusChange: (field: View | null) => void;
}

interface FieldGroupContextValue extends Omit<FieldGroupProviderProps, 'children'> {
  /** Changes when a field mounts after the page did, so that all register again in tree order. */
  orderVersion: number;
  notifyMount: () => void;
}

const FieldGroupContext = createContext<FieldGroupContextValue | undefined>(undefined);

export function FieldGroupProvider({
  group,
  onFocusChange,
  children,
}: FieldGroupProviderProps): ReactElement {
  const [orderVersion, setOrderVersion] = useState(0);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
  }, []);
  const [notifyMount] = useState(() => () => {
    if (isMounted.current) setOrderVersion((version) => version + 1);
  });
  const value = useMemo(
    () => ({ group, onFocusChange, orderVersion, notifyMount }),
    [group, onFocusChange, orderVersion, notifyMount],
  );
  return <FieldGroupContext value={value}>{children}</FieldGroupContext>;
}

interface FieldRegistration {
  /** Moves to the next field of the page, or closes the keyboard after the last. */
  focusNext: () => void;
  reportFocus: (field: View | null) => void;
}

export function useFieldRegistration(
  inputRef: RefObject<TextInput | null>,
  isInvalid: boolean,
): FieldRegistration {
  const { group, onFocusChange, orderVersion, notifyMount } = use(FieldGroupContext) ?? {};
  const handle = useRef<FieldHandle>({ inputRef, isInvalid });
  useLayoutEffect(() => {
    handle.current = { inputRef, isInvalid };
  }, [inputRef, isInvalid]);

  // A field that unmounts while focused gets no blur event.
  const isFocused = useRef(false);
  useEffect(
    () => () => {
      if (isFocused.current) onFocusChange?.(null);
    },
    [onFocusChange],
  );

  useEffect(() => notifyMount?.(), [notifyMount]);
  useEffect(() => {
    group?.handles.add(handle);
    return () => void group?.handles.delete(handle);
  }, [group, orderVersion]);

  return {
    focusNext: () => {
      const handles = [...(group?.handles ?? [])];
      const nextInput = handles[handles.indexOf(handle) + 1]?.current.inputRef.current;
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },
    reportFocus: (field) => {
      isFocused.current = field !== null;
      onFocusChange?.(field);
    },
  };
}
