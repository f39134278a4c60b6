import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { useOnline } from '../../components/ui/contexts';
import { Problem } from '../../components/ui/Problem';
import { Sheet } from '../../components/ui/Sheet';
import { Pending } from '../../components/ui/StateView';
import { useSaveFiltersMutation } from '../../utils/api/discover';
import { checked } from '../../utils/forms/checked';
import { useAction } from '../../utils/forms/useAction';
import { plainDigits } from '../../utils/rules/digits';
import { DEFAULT_FILTERS } from '../../utils/rules/filters';
import { filterChanges as filters } from '../../utils/rules/schemas/filters';
import { FilterFields } from './FilterFields';

/** @import { Filters } from '../../utils/rules/schemas/filters' */
/** @import { FilterDraft } from './FilterFields' */

/**
 * @param {Filters} saved
 * @returns {FilterDraft}
 */
const toDraft = (saved) => ({
  ...saved,
  ageMin: String(saved.ageMin),
  ageMax: String(saved.ageMax),
});

/**
 * A blank age means no limit.
 * @param {string} typed
 */
const toAge = (typed) => (typed.trim() ? Number(plainDigits(typed)) : undefined);

/** @param {{saved?: Filters, recovery: Parameters<typeof Pending>[0], isOpen: boolean, onClose: () => void}} props */
export function FiltersSheet({ saved, recovery, isOpen, onClose }) {
  const isOnline = useOnline();
  const [saveFilters] = useSaveFiltersMutation();
  const [edits, setEdits] = useState(/** @type {FilterDraft | null} */ (null));
  const draft = edits ?? toDraft(saved ?? DEFAULT_FILTERS);

  const apply = useAction(async (/** @type {FilterDraft} */ chosen) => {
    await saveFilters(
      checked(filters, { ...chosen, ageMin: toAge(chosen.ageMin), ageMax: toAge(chosen.ageMax) }),
    ).unwrap();
    onClose();
  });

  /** @param {FilterDraft | null} next */
  function edit(next) {
    apply.clearFailure();
    setEdits(next);
  }

  function reset() {
    edit(toDraft(DEFAULT_FILTERS));
    apply.run(toDraft(DEFAULT_FILTERS));
  }

  const { failure } = apply;
  const canSave = isOnline && Boolean(saved);
  return (
    <Sheet
      title="Filters"
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => edit(null)}
      footer={
        <>
          <Problem message={failure?.fields ? 'Check the age range.' : failure?.message} />
          <ButtonRow>
            <Button
              kind="outlined"
              title="Reset"
              disabled={!canSave || apply.isBusy}
              onPress={reset}
            />
            <Button
              title="Apply"
              disabled={!canSave}
              isBusy={apply.isBusy}
              onPress={() => apply.run(draft)}
            />
          </ButtonRow>
        </>
      }
    >
      {saved ? (
        <FilterFields
          draft={draft}
          errors={failure?.fields ?? {}}
          onChange={(change) => edit({ ...draft, ...change })}
        />
      ) : (
        <Pending {...recovery} />
      )}
    </Sheet>
  );
}
