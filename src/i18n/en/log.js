// The log list, a contact's detail and the trash.

export const log = {}
