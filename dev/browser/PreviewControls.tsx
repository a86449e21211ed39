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
    body { display: flex; align-items: center; justify-content: center; }
    #root {
      flex: none; width: 390px; height: min(844px, 96vh); position: relative; overflow: hidden;
      border-radius: 24px; box-shadow: 0 0 0 1px #8886, 0 8px 40px #0003;
    }
    .preview-controls {
      position: fixed; inset: 16px 16px 16px auto; width: 200px; overflow-y: auto; padding: 12px;
      display: flex; flex-direction: column; font: 13px system-ui, sans-serif;
      border: 1px solid #8886; border-radius: 12px;
      color-scheme: light dark; background: Canvas; color: CanvasText;
    }
    .preview-controls strong { padding: 4px 8px 8px; }
    .preview-controls button {
      padding: 5px 8px; border: 0; border-radius: 6px; background: none; color: inherit;
      font: inherit; text-align: left; cursor: pointer;
    }
    .preview-controls button:hover { background: #8882; }
    .preview-controls button:active { background: #8885; }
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
