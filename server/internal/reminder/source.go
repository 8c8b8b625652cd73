package reminder

// Source tells the mail job what the reminders of one type point at.
type Source struct {
	Type Type
	// TargetsSQL selects one row for each user and each target that is still active for that user.
	// Its columns are user_id, ref_id, course_id, title and target_at. The job filters on target_at.
	TargetsSQL string
}

var liveSource = Source{
	Type: TypeLive,
	TargetsSQL: `
		SELECT entitlements.user_id, sessions.id AS ref_id, sessions.course_id, sessions.title, sessions.start_at AS target_at
		FROM sessions
		JOIN entitlements ON entitlements.course_id = sessions.course_id AND entitlements.active
		WHERE sessions.state IN ('scheduled', 'live')`,
}

// AddSource makes the mail job cover another type. Call it before the scheduler runs.
func (s *Service) AddSource(source Source) {
	s.sources = append(s.sources, source)
}
