import { expect, jest, test } from '@jest/globals'
import DateTimePicker from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import { Platform } from 'react-native'

import { OverlayHost } from '@/components/overlay/overlay-host'
import { IsLockedContext } from '@/hooks/use-is-locked'

import { DatePicker, type DatePickerProps } from './date-picker'

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))

const nativePicker = jest.mocked(DateTimePicker)

function DueDatePicker({
  isLocked = false,
  ...props
}: Partial<DatePickerProps> & { isLocked?: boolean }) {
  return (
    <IsLockedContext value={isLocked}>
      <OverlayHost>
        <DatePicker title="Due date" value="2027-01-08" onSelect={noop} onClose={noop} {...props} />
      </OverlayHost>
    </IsLockedContext>
  )
}

function getNativeProps() {
  return nativePicker.mock.lastCall![0]
}

function pickDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }
  act(() => getNativeProps().onValueChange!(event, date))
}

test('the picker opens on the local day of its value', () => {
  render(<DueDatePicker />)

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 8))
})

test('the picker closes while the app is locked', () => {
  render(<DueDatePicker />)

  screen.rerender(<DueDatePicker isLocked />)

  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull()
})

if (Platform.OS === 'android') {
  test('the dialog selects the local day that was picked', () => {
    const onSelect = jest.fn()
    render(<DueDatePicker onSelect={onSelect} />)

    pickDate(new Date(2027, 2, 31, 23, 30))

    expect(onSelect).toHaveBeenCalledWith('2027-03-31')
  })

  test('dismissing the dialog calls onClose', () => {
    const onClose = jest.fn()
    render(<DueDatePicker onClose={onClose} />)

    getNativeProps().onDismiss!()

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  test('new callbacks do not reopen the dialog', () => {
    render(<DueDatePicker />)
    nativePicker.mockClear()

    screen.rerender(<DueDatePicker onSelect={jest.fn()} />)

    expect(nativePicker).not.toHaveBeenCalled()
  })
} else {
  test('Done selects only the last day that was picked', () => {
    const onSelect = jest.fn()
    render(<DueDatePicker onSelect={onSelect} />)
    pickDate(new Date(2027, 1, 1))
    pickDate(new Date(2027, 2, 31, 23, 30))

    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onSelect.mock.calls).toEqual([['2027-03-31']])
  })
}
