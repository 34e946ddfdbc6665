export const projects = {
  actions: { createProject: 'New project', updateProject: 'Project edit' },
  errors: {},
};
