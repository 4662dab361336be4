//! Keeps the temporary buffers of the imports from staying resident.

/// Fixes the size from which glibc maps a block separately and unmaps it when it is freed.
///
/// By default glibc raises that threshold to the size of the largest block freed so far. Every later
/// copy of the GTFS file, SQLite's included, would then stay in the heap of its thread.
pub fn release_large_blocks_on_free() {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    {
        const MMAP_THRESHOLD_BYTES: libc::c_int = 128 * 1024;
        // SAFETY: `mallopt` takes no pointer, and changes the parameter under the allocator's lock.
        unsafe { libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES) };
    }
}

/// Returns to the system the pages of the small blocks that an import has freed.
pub fn release_free_pages() {
    // SAFETY: `malloc_trim` takes no pointer, and locks each heap that it trims.
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    unsafe {
        libc::malloc_trim(0);
    }
}
