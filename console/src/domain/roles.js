export const staffRoles = ['teacher', 'editor', 'admin'];
export const editingRoles = ['editor', 'admin'];
export const teachingRoles = ['teacher', 'admin'];
export const adminRoles = ['admin'];
