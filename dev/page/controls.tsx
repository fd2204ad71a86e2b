import type { ReactNode } from "react";

import { runJob } from "../state/activity";
import { CHOICES, useSwitches, type ChoiceName, type FlagName } from "../state/switches";

type Control<Name = string> = { name: Name; label: string };

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Choice({ name, label }: Control<ChoiceName>) {
  const chosen = useSwitches((state) => state[name]);
  return (
    <label className="panel-row">
      {label}
      <select
        data-testid={`dev-${name}`}
        value={chosen}
        onChange={({ target }) => useSwitches.setState({ [name]: target.value })}
      >
        {Object.entries(CHOICES[name]).map(([value, text]) => (
          <option key={value} value={value} label={text} />
        ))}
      </select>
    </label>
  );
}

export function Flag({ name, label }: Control<FlagName>) {
  const checked = useSwitches((state) => state[name]);
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        data-testid={`dev-${name}`}
        checked={checked}
        onChange={({ target }) => useSwitches.setState({ [name]: target.checked })}
      />
    </label>
  );
}

export function Reading({ name, label, value }: Control & { value: string }) {
  return (
    <div className="panel-row">
      {label}
      <p data-testid={`dev-${name}`}>{value}</p>
    </div>
  );
}

type ActionProps = Control & { job: Parameters<typeof runJob>[0]; disabled?: boolean };

export function Action({ name, label, job, disabled }: ActionProps) {
  return (
    <button
      type="button"
      className="panel-button"
      data-testid={`dev-${name}`}
      disabled={disabled}
      onClick={() => void runJob(job)}
    >
      {label}
    </button>
  );
}

type FileActionProps = Control & {
  accept: string;
  multiple?: boolean;
  job: (files: File[]) => Promise<string | void>;
};

export function FileAction({ name, label, job, ...input }: FileActionProps) {
  return (
    <label className="panel-button">
      {label}
      <input
        {...input}
        type="file"
        data-testid={`dev-${name}`}
        onChange={({ target }) => {
          const files = [...(target.files ?? [])];
          // Otherwise choosing the same file again would not count as a change.
          target.value = "";
          if (files.length > 0) void runJob(() => job(files));
        }}
      />
    </label>
  );
}
