import { useState } from 'react';

interface ControlGroupProps {
  title: string;
  /** Handlers by button label. */
  actions: Record<string, () => unknown>;
  /** Makes the buttons a choice, with this label selected at first. */
  initialLabel?: string;
}

export function ControlGroup({ title, actions, initialLabel }: ControlGroupProps) {
  const [selectedLabel, setSelectedLabel] = useState(initialLabel);
  return (
    <section>
      <h2>{title}</h2>
      {Object.entries(actions).map(([label, runAction]) => (
        <button
          key={label}
          aria-pressed={initialLabel ? label === selectedLabel : undefined}
          onClick={() => {
            setSelectedLabel(label);
            runAction();
          }}
        >
          {label}
        </button>
      ))}
    </section>
  );
}
