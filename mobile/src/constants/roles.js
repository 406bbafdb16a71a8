// The label of each membership role.
export const ROLE_LABELS = { producer: 'Producer', crew_lead: 'Crew lead', vendor: 'Vendor', team: 'Team' }
