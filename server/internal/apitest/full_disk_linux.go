package apitest

import "os"

// FillMediaDisk makes the kernel refuse the media store's writes with ENOSPC, until freeSpace is called.
func (s *Server) FillMediaDisk() (freeSpace func()) {
	createFile := s.Media.CreateFile
	s.Media.CreateFile = func(root *os.Root, name string) (*os.File, error) {
		file, err := createFile(root, name)
		if err != nil {
			return nil, err
		}
		defer file.Close()
		return os.OpenFile("/dev/full", os.O_WRONLY, 0)
	}
	return func() { s.Media.CreateFile = createFile }
}
