/** What the fields of one screen or sheet know of each other: their order, and which must be in view. */
import { AccessibilityInfo, type HostInstance, type TextInput } from 'react-native';
import { createStore } from 'zustand';

/** Room for an input's label above it, and its error below. */
const MARGIN = 28;

interface Box {
  left: number;
  top: number;
  bottom: number;
}

type Measurable = Pick<HostInstance, 'measureInWindow'>;

interface Scroller {
  viewport: Measurable;
  content: Measurable;
  scrollTo: (y: number) => void;
}

const measure = (view: Measurable): Promise<Box> =>
  new Promise((resolve) =>
    view.measureInWindow((left, top, _width, height) =>
      resolve({ left, top, bottom: top + height }),
    ),
  );

/** The order of mounting will not do, since a field can appear between two others. */
async function inReadingOrder<View extends Measurable>(views: View[]): Promise<View[]> {
  const placed = await Promise.all(views.map(async (view) => ({ view, ...(await measure(view)) })));
  return placed.sort((a, b) => a.top - b.top || a.left - b.left).map(({ view }) => view);
}

export class FormArea {
  /** The text inputs, in the order in which the keyboard's Next visits them. */
  readonly inputs = createStore<TextInput[]>(() => []);
  /** Each field that is wrong, with what a screen reader says of it. */
  private readonly problems = new Map<Measurable, string>();
  private toReveal: Measurable[] = [];
  private lastFocused: TextInput | undefined;
  private scroller: Scroller | undefined;
  private height = 0;

  setScroller(scroller: Scroller | undefined): void {
    this.scroller = scroller;
  }

  addInput(input: TextInput): () => void {
    const { getState, setState } = this.inputs;
    const set = (inputs: TextInput[]): void => {
      setState(inputs, true);
      requestAnimationFrame(() => {
        if (getState() !== inputs) return;
        void inReadingOrder(inputs).then((ordered) => {
          if (getState() === inputs) setState(ordered, true);
        });
      });
    };
    set([...getState(), input]);
    return () => {
      if (this.lastFocused === input) this.lastFocused = undefined;
      set(getState().filter((other) => other !== input));
    };
  }

  noteFocus(input: TextInput): void {
    this.lastFocused = input;
  }

  focusAfter(input: TextInput): void {
    const inputs = this.inputs.getState();
    const next = inputs[inputs.indexOf(input) + 1];
    next?.focus();
    void this.reveal(next);
  }

  addProblem(field: Measurable, message: string): () => void {
    this.problems.set(field, message);
    this.revealProblems([field]);
    return () => void this.problems.delete(field);
  }

  /** Scrolls to the first of them and reads them out. Those of one frame count together. */
  revealProblems(fields = [...this.problems.keys()]): void {
    this.toReveal.push(...fields);
    requestAnimationFrame(() => {
      const wrong = [...new Set(this.toReveal)].filter((field) => this.problems.has(field));
      this.toReveal = [];
      if (wrong.length === 0) return;
      AccessibilityInfo.announceForAccessibility(
        wrong.map((field) => this.problems.get(field)).join(' '),
      );
      void inReadingOrder(wrong).then(([first]) => this.reveal(first));
    });
  }

  /** When the keyboard or a toast takes room, the field last typed in stays in view. */
  noteHeight(height: number): void {
    const hasShrunk = height < this.height;
    this.height = height;
    if (hasShrunk && (this.lastFocused?.isFocused() || this.problems.size === 0))
      void this.reveal(this.lastFocused);
  }

  /** Scrolls as little as it can. Of a field too tall to fit it shows the end, where its error is. */
  private async reveal(view: Measurable | undefined): Promise<void> {
    const { scroller } = this;
    if (!scroller || !view) return;
    const [viewport, content, field] = await Promise.all([
      measure(scroller.viewport),
      measure(scroller.content),
      measure(view),
    ]);
    const hiddenAbove = Math.max(viewport.top - (field.top - MARGIN), 0);
    const distance = Math.max(-hiddenAbove, field.bottom + MARGIN - viewport.bottom);
    if (distance !== 0) scroller.scrollTo(Math.max(viewport.top - content.top + distance, 0));
  }
}
