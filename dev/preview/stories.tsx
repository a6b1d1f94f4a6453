import { composeStories } from '@storybook/react';
import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import preview from '../storybook/preview';

type StoryModule = Parameters<typeof composeStories>[0];

const modules = import.meta.glob<StoryModule>('../../src/**/*.stories.tsx', { eager: true });
const stories = Object.values(modules).flatMap(module =>
  Object.values<ComponentType & { id: string }>(composeStories(module, preview)),
);

const params = new URLSearchParams(location.search);
const Story = stories.find(({ id }) => id === params.get('story'));

// A browser reports no system text size. The screenshot run enlarges the text to match this value.
Dimensions.get('window').fontScale = Number(params.get('fontScale')) || 1;

createRoot(document.getElementById('root')!).render(
  Story ? (
    <Story />
  ) : (
    <nav>
      {stories.map(({ id }) => (
        <a key={id} href={`?story=${id}`}>
          {id}
        </a>
      ))}
    </nav>
  ),
);
