package gateway

// signal wakes one goroutine. Raising it several times before the goroutine wakes counts once.
type signal chan struct{}

func newSignal() signal {
	return make(signal, 1)
}

func (s signal) raise() {
	select {
	case s <- struct{}{}:
	default:
	}
}
