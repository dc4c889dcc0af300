import type { User } from '@rangebell/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import type { TimePickerProps } from '../../device';
import { useUpdateUser } from '../account/useUpdateUser';

const DEFAULT_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_HOURS = { quietStart: null, quietEnd: null };

/** The picker needs a date. On today's, a clock change could skip the chosen time. */
const PICKER_DAY = '2025-01-15';

type Boundary = keyof typeof DEFAULT_HOURS;

export function getQuietHours({ quietStart, quietEnd }: User) {
  return quietStart !== null && quietEnd !== null
    ? { quietStart, quietEnd }
    : null;
}

export function useQuietHours(user: User) {
  const update = useUpdateUser();
  const [picker, setPicker] = useState<{
    boundary: Boundary;
    isVisible: boolean;
  }>({ boundary: 'quietStart', isVisible: false });
  const [validationError, setValidationError] = useState<string>();
  const hours = getQuietHours(user);

  function setEnabled(isEnabled: boolean) {
    setValidationError(undefined);
    return update.mutateAsync(isEnabled ? DEFAULT_HOURS : NO_HOURS);
  }

  function openPicker(boundary: Boundary) {
    setValidationError(undefined);
    setPicker({ boundary, isVisible: true });
  }

  function closePicker() {
    setPicker({ ...picker, isVisible: false });
  }

  function saveTime(date: Date) {
    closePicker();
    const newHours = {
      ...DEFAULT_HOURS,
      ...hours,
      [picker.boundary]: dayjs(date).format('HH:mm'),
    };
    if (newHours.quietStart === newHours.quietEnd) {
      setValidationError('Choose different start and end times.');
    } else {
      update.mutate(newHours);
    }
  }

  const pickerProps: TimePickerProps = {
    isVisible: picker.isVisible,
    date: dayjs(
      `${PICKER_DAY} ${(hours ?? DEFAULT_HOURS)[picker.boundary]}`,
    ).toDate(),
    onConfirm: saveTime,
    onCancel: closePicker,
  };

  return {
    hours,
    setEnabled,
    openPicker,
    pickerProps,
    validationError,
    update,
  };
}
