/** A system permission that the user grants when asked, unless `permissionStatus` is set to "denied". */
export class FakePermission {
  permissionStatus: 'granted' | 'denied' | 'undetermined' = 'undetermined';

  async getPermissionStatus(): Promise<FakePermission['permissionStatus']> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<boolean> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = 'granted';
    }
    return this.permissionStatus === 'granted';
  }
}
