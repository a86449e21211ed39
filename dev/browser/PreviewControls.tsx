import { useEffect, type ReactElement } from "react";

import { useRuntime } from "@/state/useRuntime";

import { BROWSER_COMMANDS } from "../commands/browserCommands";

declare global {
  interface Window {
    runDevCommand(name: string, argument?: unknown): Promise<unknown>;
  }
}

// A wide window shows the app at a phone's size, with the controls beside it.
const STYLES = `
  .preview-controls { display: none; }
  @media (min-width: 900px) {
    body { background: #e8e4dc; display: flex; align-items: center; justify-content: center; }
    #root { flex: none; width: 390px; height: min(844px, 96vh); position: relative; }
    .preview-controls {
      position: fixed; inset: 16px 16px 16px auto; width: 220px; overflow-y: auto;
      display: flex; flex-direction: column; gap: 4px; font: 13px sans-serif;
    }
    .preview-controls button { padding: 6px 10px; text-align: left; }
  }
`;

/** The development controls, for a person and, through `window.runDevCommand`, for Playwright. */
export function PreviewControls(): ReactElement {
  const runtime = useRuntime();

  useEffect(() => {
    window.runDevCommand = async (name, argument) => {
      const command = BROWSER_COMMANDS[name];
      if (!command) throw new Error(`No development command is named ${name}`);
      return command.run(runtime, argument);
    };
  }, [runtime]);

  return (
    <aside className="preview-controls">
      <style>{STYLES}</style>
      <strong>Development controls</strong>
      {Object.entries(BROWSER_COMMANDS)
        .filter(([, { label }]) => label)
        .map(([name, { label, run }]) => (
          <button key={name} onClick={() => run(runtime)}>
            {label}
          </button>
        ))}
    </aside>
  );
}
