import { render, screen } from '@testing-library/react-native';
import { fonts } from '../theme';
import { MarkdownText } from './MarkdownText';

test('renders strong emphasis in the semibold font', () => {
  render(<MarkdownText>{'Arsenal are at **45%**'}</MarkdownText>);

  expect(screen.getByText('45%')).toHaveStyle({ fontFamily: fonts.semibold });
});

test.each(['[Arsenal](https://example.com)', '![badge](https://example.com/a.png)', '<b>Arsenal</b>'])(
  'keeps %s as plain text',
  markup => {
    render(<MarkdownText>{markup}</MarkdownText>);

    expect(screen.getByText(markup)).toBeOnTheScreen();
  },
);
