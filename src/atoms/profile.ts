import { getProfile } from "../core/database/repositories/profileRepository";
import { createQueryAtom } from "./database";

export const profileAtom = createQueryAtom(["profile"], getProfile);
