package httpapi

import "sync"

// connectionCounter counts the open connections of each client address. Its zero value is ready to use.
type connectionCounter struct {
	mutex          sync.Mutex
	countByAddress map[string]int
}

// tryAdd counts one more connection of address, unless it already has limit.
func (c *connectionCounter) tryAdd(address string, limit int) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countByAddress[address] >= limit {
		return false
	}
	if c.countByAddress == nil {
		c.countByAddress = map[string]int{}
	}
	c.countByAddress[address]++
	return true
}

func (c *connectionCounter) remove(address string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countByAddress[address]--; c.countByAddress[address] == 0 {
		delete(c.countByAddress, address)
	}
}
