import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { LocaleProvider } from '@/app/providers/LocaleProvider';
import { ServicesContext } from '@/hooks/useServices';
import { createFakeServices } from '@/test/support/fakeServices';

import { Button } from './Button';
import { Chip } from './Chip';
import { CurrencySheet } from './CurrencySheet';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Switch } from './Switch';
import { Text } from './Text';
import { TextField } from './TextField';
import { ThemeProvider } from './ThemeProvider';
import { ThemeScope } from './ThemeScope';
import { useToast } from './useToast';

const user = userEvent.setup();

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderComponent(element) {
  const services = { ...(await createFakeServices()), haptics: { playFeedback: jest.fn() } };
  render(
    <ServicesContext value={services}>
      <LocaleProvider>
        <ThemeProvider>{element}</ThemeProvider>
      </LocaleProvider>
    </ServicesContext>,
  );
  await advanceTime(0);
  return services;
}

describe('Text', () => {
  it('gives a span the size of its parent', async () => {
    await renderComponent(
      <Text variant="headline">
        Blender, <Text face="italic">one of two</Text>
      </Text>,
    );

    expect(screen.getByText('one of two')).toHaveStyle({
      fontFamily: 'CrimsonText-Italic',
      fontSize: 28,
    });
  });

  it('takes its colour from the nearest ThemeScope', async () => {
    await renderComponent(
      <ThemeScope colorScheme="dark">
        <Text>Blender</Text>
      </ThemeScope>,
    );

    expect(screen.getByText('Blender')).toHaveStyle({ color: '#F2E9D8' });
  });
});

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ isBusy: true }, 0],
    [{ isDisabled: true }, 0],
  ])('with %j reports %i presses', async (props, expectedCount) => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('Chip', () => {
  it('plays the selection haptic when pressed', async () => {
    const { haptics } = await renderComponent(<Chip label="Broken" onPress={jest.fn()} />);

    await user.press(screen.getByRole('radio', { name: 'Broken', checked: false }));

    expect(haptics.playFeedback).toHaveBeenCalledWith('selection');
  });
});

describe('Switch', () => {
  it('passes its label to the native control', async () => {
    await renderComponent(<Switch label="Keep adding" value onValueChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Keep adding');
  });

  it('reports its new value', async () => {
    const onValueChange = jest.fn();
    await renderComponent(
      <Switch label="Keep adding" value={false} onValueChange={onValueChange} />,
    );

    fireEvent(screen.getByRole('switch', { name: 'Keep adding' }), 'valueChange', true);

    expect(onValueChange.mock.calls).toEqual([[true]]);
  });
});

describe('TextField', () => {
  it('shows its error as an alert', async () => {
    await renderComponent(<TextField label="Name" error="Add a photo or a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Add a photo or a name');
  });

  it('never writes typed text back to the input', async () => {
    await renderComponent(<TextField label="Name" />);

    await user.type(screen.getByLabelText('Name'), 'セーター');

    expect(screen.getByLabelText('Name')).not.toHaveProp('value');
  });
});

describe('SearchField', () => {
  it('reports empty text when cleared', async () => {
    const onChangeText = jest.fn();
    await renderComponent(
      <SearchField label="Search" defaultValue="lamp" onChangeText={onChangeText} />,
    );

    await user.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChangeText.mock.calls).toEqual([['']]);
  });
});

describe('Sheet', () => {
  function OpenSheet({ onClosed }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet title="Category" isOpen={isOpen} onClose={() => setIsOpen(false)} onClosed={onClosed}>
        <Text>Clothing</Text>
      </Sheet>
    );
  }

  it('shows its content while open', async () => {
    await renderComponent(<OpenSheet />);

    await advanceTime(1000);

    expect(screen.getByText('Clothing')).toBeVisible();
  });

  it('calls onClosed only after its content is unmounted', async () => {
    const onClosed = jest.fn(() => screen.queryByText('Clothing'));
    await renderComponent(<OpenSheet onClosed={onClosed} />);

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(300);
    await advanceTime(100);

    expect(onClosed).toHaveReturnedWith(null);
  });

  it('closes on the Android back button', async () => {
    await renderComponent(<OpenSheet />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime(300);

    expect(screen.queryByText('Clothing')).toBeNull();
  });
});

describe('CurrencySheet', () => {
  it('reports the picked currency on Done', async () => {
    const onSelect = jest.fn();
    await renderComponent(
      <CurrencySheet
        title="Display currency"
        isOpen
        currencyCode="USD"
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    );

    fireEvent(screen.getByLabelText('Currency'), 'valueChange', 'KRW');
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['KRW']]);
  });
});

describe('useToast', () => {
  function SaveButton({ action }) {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Saved', action })} />;
  }

  it('runs the action of the toast', async () => {
    const onPress = jest.fn();
    await renderComponent(<SaveButton action={{ label: 'Undo', onPress }} />);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    [4000, 1],
    [5000, 0],
  ])('after %i ms shows %i toasts', async (elapsedMs, expectedCount) => {
    await renderComponent(<SaveButton />);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await advanceTime(elapsedMs);

    expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
  });
});

describe('QueryView', () => {
  it.each([
    [199, 0],
    [200, 1],
  ])('after loading for %i ms shows %i placeholders', async (elapsedMs, expectedCount) => {
    await renderComponent(<QueryView query={{ isError: false }}>{() => null}</QueryView>);

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(expectedCount);
  });

  it('refetches a failed query on Try again', async () => {
    const refetch = jest.fn();
    await renderComponent(<QueryView query={{ isError: true, refetch }}>{() => null}</QueryView>);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});
