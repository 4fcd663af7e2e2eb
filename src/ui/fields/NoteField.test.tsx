import { screen, userEvent } from '@testing-library/react-native'
import { useState } from 'react'
import { renderComponent } from '../test/renderComponent'
import { NoteField } from './NoteField'

const STEM = 'I lose time at'

function ControlledField({ initialValue = '', maxLength = 2000, stem = null }) {
  const [value, setValue] = useState(initialValue)
  return (
    <NoteField
      label="Note"
      value={value}
      onChangeText={setValue}
      maxLength={maxLength}
      stem={stem}
    />
  )
}

test('when the text has a joined emoji, counts it as one character', () => {
  renderComponent(<ControlledField initialValue="Hi 👨‍👩‍👧" />)
  expect(screen.getByText('4 / 2,000')).toBeOnTheScreen()
})

test('when typing passes the limit, keeps all of the text', async () => {
  renderComponent(<ControlledField maxLength={3} />)
  await userEvent.type(screen.getByLabelText('Note'), 'hello')
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('hello')
})

test('when the text is over the limit, says by how much', () => {
  renderComponent(<ControlledField initialValue="hello" maxLength={3} />)
  expect(screen.getByRole('alert')).toHaveTextContent(/^2 characters over the limit/)
})

test('when the text is exactly at the limit, shows no error', () => {
  renderComponent(<ControlledField initialValue="hello" maxLength={5} />)
  expect(screen.queryByRole('alert')).toBeNull()
})

test('when the text starts with the stem, highlights the stem', () => {
  renderComponent(<ControlledField initialValue={`${STEM} home`} stem={STEM} />)
  expect(screen.queryByText(STEM, { includeHiddenElements: true })).not.toBeNull()
})

test('when the stem has been edited, removes the highlight', () => {
  renderComponent(<ControlledField initialValue={`${STEM}tending calls`} stem={STEM} />)
  expect(screen.queryByText(STEM, { includeHiddenElements: true })).toBeNull()
})
