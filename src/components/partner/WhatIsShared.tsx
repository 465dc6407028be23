import type { ReactNode } from 'react';
import { Points } from '../account/Points';

export function WhatIsShared({ title }: { title: string }): ReactNode {
  return (
    <>
      <Points
        title={title}
        tone="blush"
        points={[
          ['images-outline', 'All memories, trips and their photos'],
          ['calendar-outline', 'Plans, special days and the bucket list'],
          ['chatbubbles-outline', "Game answers, once you've both played"],
          ['arrow-undo-outline', "This journal's Recently deleted"],
        ]}
      />
      <Points
        title="Yours alone"
        tone="sage"
        points={[['lock-closed-outline', 'Your vault, Single mode and past journals']]}
      />
    </>
  );
}
