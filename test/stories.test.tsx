import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { composeStories } from '@storybook/react';
import { render, screen } from '@testing-library/react-native';
import preview from '../dev/storybook/preview';
import { advanceTime } from './appDriver';

const SOURCE_DIRECTORY = join(__dirname, '../src');

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true });
const storyFiles = sourceFiles.filter(file => file.endsWith('.stories.tsx'));
const stories = storyFiles.flatMap(file =>
  Object.values(composeStories(jest.requireActual(join(SOURCE_DIRECTORY, file)), preview)),
);

test.each(sourceFiles.filter(file => file.endsWith('Screen.view.tsx')))('%s has stories', file => {
  expect(storyFiles).toContain(file.replace('Screen.view', '.stories'));
});

test.each(stories.map(Story => [Story.id, Story]))('%s renders', async (_, Story) => {
  render(<Story />);
  await advanceTime(1000);
  // After a render error, the error boundary replaces the element with this id.
  expect(screen.getByTestId('story', { includeHiddenElements: true })).toBeOnTheScreen();
});
