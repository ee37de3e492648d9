/** `damaged` is malformed JSON, and `invalid` a value that breaks a rule. */
export type BackupDefect =
  "foreign" | "newer" | "damaged" | "invalid" | "futureDate";

export class InvalidBackupError extends Error {
  readonly defect: BackupDefect;
  /** The location of the value in the file, e.g. `tables.leaves.0.endDate`. */
  readonly path: string;

  constructor(defect: BackupDefect, path: (string | number)[] = []) {
    super(
      `Backup rejected with defect "${defect}" at path "${path.join(".")}"`,
    );
    this.defect = defect;
    this.path = path.join(".");
  }
}
