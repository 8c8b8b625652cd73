// Package ffmpeg runs the ffmpeg and ffprobe programs. Every input names the protocols and
// demuxers that it may use, so a user's file cannot refer to another file or to the network.
package ffmpeg

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"strings"
	"syscall"
	"time"
)

const (
	maxLogBytes = 2048
	// waitDelay bounds the wait for a process's pipes after it exits.
	waitDelay = time.Second
)

// IsInstalled reports whether ffmpeg and ffprobe are on PATH.
func IsInstalled() bool {
	_, ffmpegErr := exec.LookPath("ffmpeg")
	_, ffprobeErr := exec.LookPath("ffprobe")
	return ffmpegErr == nil && ffprobeErr == nil
}

// IsCrash reports whether err comes from a process that a signal ended, as opposed to one that
// refused its input.
func IsCrash(err error) bool {
	exitError, ok := errors.AsType[*exec.ExitError](err)
	return ok && !exitError.Exited()
}

// process is a command that keeps the end of its error output.
type process struct {
	*exec.Cmd
	log *tailBuffer
}

func newProcess(ctx context.Context, program string, arguments ...string) process {
	command := exec.CommandContext(ctx, program, append([]string{"-loglevel", "error"}, arguments...)...) //nolint:gosec // The arguments are constants, numbers and server-made paths.
	log := &tailBuffer{}
	command.Stderr, command.WaitDelay = log, waitDelay
	return process{Cmd: command, log: log}
}

// describeError adds the error output to err. A full disk matches syscall.ENOSPC; it is read from
// the output because ffmpeg can exit with status 0 after a failed write.
func (p process) describeError(err error) error {
	if log := string(*p.log); strings.Contains(log, "No space left on device") || strings.Contains(log, "quota exceeded") {
		err = syscall.ENOSPC
	}
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w: %s", p.Args[0], err, *p.log)
}

// tailBuffer keeps the last maxLogBytes written to it.
type tailBuffer []byte

func (b *tailBuffer) Write(content []byte) (int, error) {
	*b = append(*b, content...)
	*b = (*b)[max(0, len(*b)-maxLogBytes):]
	return len(content), nil
}
