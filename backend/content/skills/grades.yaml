# What each grade needs beyond the core keywords of its function. Kerteriz's own assessment.
G1: []
G2: []
G3: []
G4: [project-management]
G5: [team-management, stakeholder-management]
G6: [team-management, budgeting, performance-management]
G7: [team-management, strategic-planning, change-management]
G8: [strategic-planning, p-l, change-management]
