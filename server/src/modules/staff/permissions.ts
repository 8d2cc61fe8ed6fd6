import type {StaffRow} from '../../db/schema';
import {ApiError} from '../../errors';

export function isManager(staff: StaffRow): boolean {
  return staff.role !== 'agent';
}

export function assertActive(staff: StaffRow): void {
  if (!staff.active) {
    throw new ApiError(
      'deactivated',
      `Staff member ${staff.id} is deactivated.`,
    );
  }
}

export function assertManager(staff: StaffRow): void {
  if (!isManager(staff)) {
    throw new ApiError(
      'forbidden',
      'The role must be head or owner, but is agent.',
    );
  }
}

export function assertOwner(staff: StaffRow): void {
  if (staff.role !== 'owner') {
    throw new ApiError(
      'owner_required',
      `The role must be owner, but is ${staff.role}.`,
    );
  }
}
